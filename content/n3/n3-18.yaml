words:
  選手:
    - player; athlete | atlet; pemain | အားကစားသမား
    - 子供[こども] の 時[とき] の 夢[ゆめ] は サッカー の 選手[せんしゅ] だった。: As a child I dreamt of being a football player.
  引き分け:
    - a draw | seri | သရေ
    - どちら も 点[てん] が 取[と]れず、引[ひ]き分[わ]け に なった。: Neither side could score, and it ended in a draw.
  終了:
    - end; close | berakhir | ပြီးဆုံးခြင်း
    - 試合[しあい] は 四時[よじ] に 終了[しゅうりょう]した。: The match ended at four.
  男子:
    - boys; men's | putra | အမျိုးသား (အားကစား၊ ကျောင်း)
    - 弟[おとうと] の クラス は 男子[だんし] が 多[おお]い。: My brother's class has a lot of boys.
  転がる:
    - to roll | menggelinding | လိမ့်သည်
    - ボール が 坂[さか] を 転[ころ]がって いった。: The ball rolled away down the slope.
  監督:
    - team manager; director | manajer tim; sutradara | အသင်းအုပ်ချုပ်သူ; ဒါရိုက်တာ
    - 試合[しあい] に 出[で]る 選手[せんしゅ] は 監督[かんとく] が 決[き]める。: The manager decides which players take part.
  僅差:
    - narrow margin | selisih tipis | အနည်းငယ်သော ကွာဟချက်
    - 一秒[いちびょう] の 僅差[きんさ] で 負[ま]けて しまった。: I lost by the narrow margin of a second.
  連続:
    - in a row | berturut-turut | ဆက်တိုက်
    - うち の チーム は 三回[さんかい] 連続[れんぞく] で 勝[か]った。: Our team has won three times in a row.
  女子:
    - girls; women's | putri | အမျိုးသမီး (အားကစား၊ ကျောင်း)
    - 姉[あね] は 女子[じょし] の サッカー チーム に 入[はい]って いる。: My sister is in a women's football team.
  有利:
    - advantageous | menguntungkan | အသာစီးရသော
    - この スポーツ は 背[せ] が 高[たか]い ほう が 有利[ゆうり] だ。: In this sport it is an advantage to be tall.
  コーチ:
    - coach | pelatih | နည်းပြ
    - コーチ に 正[ただ]しい 走[はし]り方[かた] を 教[おそ]わった。: The coach taught me the right way to run.
  得点:
    - scoring; points | perolehan angka | အမှတ်ရခြင်း
    - 最初[さいしょ] に 得点[とくてん]した の は 相手[あいて] の チーム だった。: It was the other team that scored first.
  逆転:
    - turning the tables | membalikkan keadaan | အခြေအနေ ပြောင်းပြန်လှန်ခြင်း
    - 負[ま]けて いた が、最後[さいご] の 五分[ごふん] で 逆転[ぎゃくてん]した。: We were losing but turned the tables in the last five minutes.
  チャンス:
    - chance | peluang | အခွင့်အရေး
    - 今[いま] が 点[てん] を 取[と]る チャンス だ。: Now is our chance to score.
  不利:
    - at a disadvantage | tidak menguntungkan | အရေးမသာသော
    - 一人[ひとり] 少[すく]ない ので、こちら が 不利[ふり] だ。: We are one short, so we are at a disadvantage.
  審判:
    - referee | wasit | ဒိုင်လူကြီး
    - 審判[しんぱん] が 赤[あか]い カード を 出[だ]した。: The referee showed a red card.
  対戦:
    - playing against | bertanding melawan | ယှဉ်ပြိုင်ကစားခြင်း
    - 次[つぎ] は 隣[となり] の 町[まち] の チーム と 対戦[たいせん]する。: Next we play against the team from the next town.
  応援:
    - cheering on | mendukung; menyoraki | အားပေးခြင်း
    - 大[おお]きな 声[こえ] で 友達[ともだち] を 応援[おうえん]した。: I cheered my friend on loudly.
  戦う:
    - to fight | bertarung | တိုက်ခိုက်ယှဉ်ပြိုင်သည်
    - 相手[あいて] は 強[つよ]かった が、最後[さいご] まで 戦[たたか]った。: The opponents were strong, but we fought to the end.
  惜しい:
    - so close; a pity | nyaris; sayang | နှမြောစရာကောင်းသော
    - 惜[お]しい！ もう 少[すこ]し で 入[はい]った のに。: So close! It very nearly went in.
  観客:
    - spectators | penonton | ပွဲကြည့်ပရိသတ်
    - 会場[かいじょう] は 観客[かんきゃく] で いっぱい だった。: The venue was full of spectators.
  攻撃:
    - an attack | serangan | တိုက်စစ်
    - 相手[あいて] の 速[はや]い 攻撃[こうげき] を 止[と]められなかった。: We couldn't stop their fast attack.
  拍手:
    - applause | tepuk tangan | လက်ခုပ်တီးခြင်း
    - 歌[うた] が 終[お]わる と、みんな 立[た]って 拍手[はくしゅ]した。: When the song ended, everyone stood and applauded.
  争う:
    - to compete for; to dispute | memperebutkan; berselisih | အပြိုင်လုသည်; အငြင်းပွားသည်
    - 八[やっ]つ の チーム が 一番[いちばん] を 争[あらそ]って いる。: Eight teams are competing for first place.
  公平:
    - fair; impartial | adil | မျှတသော
    - 審判[しんぱん] は どちら にも 公平[こうへい] で なければ ならない。: A referee must be fair to both sides.
  大会:
    - tournament | kejuaraan | ပြိုင်ပွဲကြီး
    - 来月[らいげつ]、市[し] の テニス の 大会[たいかい] に 出[で]ます。: Next month I am playing in the city tennis tournament.
  守備:
    - defence | pertahanan | ခံစစ်
    - あの チーム は 守備[しゅび] が 強[つよ]くて、点[てん] が 取[と]れない。: That team's defence is so strong that you can't score.
  活躍:
    - playing a big part | berkiprah | စွမ်းစွမ်းတမံ ဆောင်ရွက်ခြင်း
    - 若[わか]い 選手[せんしゅ] の 活躍[かつやく] で 試合[しあい] に 勝[か]った。: We won thanks to the big part played by a young player.
  敗れる:
    - to be defeated | dikalahkan | ရှုံးနိမ့်သည်
    - 去年[きょねん] は 最初[さいしょ] の 試合[しあい] で 敗[やぶ]れた。: Last year we were defeated in the first match.
  最高:
    - the best; highest | terbaik; tertinggi | အကောင်းဆုံး; အမြင့်ဆုံး
    - 試合[しあい] に 勝[か]って、最高[さいこう] の 気分[きぶん] だ。: We won, and it's the best feeling.
  競技:
    - sporting event | cabang lomba | အားကစားပြိုင်ပွဲ အမျိုးအစား
    - 雨[あめ] の ため、午後[ごご] の 競技[きょうぎ] は 中止[ちゅうし] です。: The afternoon events are cancelled because of rain.
  作戦:
    - tactics | taktik | နည်းဗျူဟာ
    - 勝[か]つ ため に、みんな で 作戦[さくせん] を 立[た]てた。: We worked out tactics together in order to win.
  挑戦:
    - taking on a challenge | mencoba tantangan | စိန်ခေါ်ကြိုးပမ်းခြင်း
    - 今年[ことし] は 初[はじ]めて マラソン に 挑戦[ちょうせん]する。: This year I am taking on a marathon for the first time.
  攻める:
    - to go on the attack | menyerang | ထိုးစစ်ဆင်သည်
    - 守[まも]って ばかり いないで、右[みぎ] から 攻[せ]めよう。: Let's not just defend. Attack down the right.
  最低:
    - the worst; lowest | terburuk; terendah | အဆိုးဆုံး; အနိမ့်ဆုံး
    - ミス ばかり で、最低[さいてい] の 試合[しあい] だった。: It was the worst match, nothing but mistakes.
  代表:
    - representative | wakil | ကိုယ်စားလှယ်
    - 彼[かれ] は 国[くに] の 代表[だいひょう] に 選[えら]ばれた。: He was chosen to represent his country.
  敵:
    - enemy; opponent | musuh; lawan | ရန်သူ; ပြိုင်ဘက်
    - 味方[みかた] と 間違[まちが]えて、敵[てき] に ボール を 渡[わた]した。: I took an opponent for a teammate and gave him the ball.
  期待:
    - hopeful expectation | harapan | မျှော်လင့်ချက်
    - 次[つぎ] は 勝[か]てる と、みんな が 期待[きたい]して いる。: Everyone is expecting us to win next time.
  蹴る:
    - to kick | menendang | ကန်သည်
    - 左[ひだり] の 足[あし] で ボール を 蹴[け]った。: I kicked the ball with my left foot.
  素早い:
    - nimble; swift | gesit | လျင်မြန်ဖျတ်လတ်သော
    - 猫[ねこ] は 素早[すばや]くて、なかなか 捕[つか]まえられない。: The cat is so nimble that I can't catch it.
  出場:
    - taking part in a contest | ikut bertanding | ဝင်ရောက်ယှဉ်ပြိုင်ခြင်း
    - けが で 大会[たいかい] に 出場[しゅつじょう]できなかった。: I couldn't take part in the tournament because of injury.
  反則:
    - foul | pelanggaran | စည်းကမ်းဖောက် ကစားခြင်း
    - 後[うし]ろ から 相手[あいて] を 押[お]す の は 反則[はんそく] だ。: Pushing an opponent from behind is a foul.
  予想:
    - guess; forecast | perkiraan | ခန့်မှန်းချက်
    - どちら が 勝[か]つ か 予想[よそう]して みよう。: Let's guess which side will win.
  追う:
    - to chase | mengejar | လိုက်သည်
    - 子供[こども]たち が ボール を 追[お]って 走[はし]って いる。: The children are running, chasing the ball.
  夢中:
    - absorbed in | asyik; tergila-gila | စွဲလမ်းနစ်မြောသော
    - ゲーム に 夢中[むちゅう] に なって、時間[じかん] を 忘[わす]れた。: I got absorbed in the game and lost track of time.
  決勝:
    - the final | babak final | ဗိုလ်လုပွဲ
    - あと 一[ひと]つ 勝[か]てば、決勝[けっしょう] に 進[すす]める。: One more win and we go through to the final.
  ゴール:
    - goal; finish line | gol; garis finis | ဂိုး; ပန်းဝင်ရာ
    - ボール は まっすぐ ゴール に 入[はい]った。: The ball went straight into the goal.
  才能:
    - talent | bakat | ပါရမီ
    - この 子[こ] には 音楽[おんがく] の 才能[さいのう] が ある。: This child has a talent for music.
  追い越す:
    - to overtake | menyalip | ကျော်တက်သည်
    - ゴール の 前[まえ] で、三人[さんにん] を 追[お]い越[こ]した。: I overtook three people just before the finish.
  思い切り:
    - with all one's might | sekuat tenaga | အားကုန်
    - 遠[とお]く へ ボール を 思[おも]い切[き]り 投[な]げた。: I threw the ball into the distance with all my might.
  優勝:
    - winning the title | menjadi juara | ဗိုလ်စွဲခြင်း
    - 全部[ぜんぶ] の 試合[しあい] に 勝[か]って、大会[たいかい] で 優勝[ゆうしょう]した。: We won every match and took the tournament title.
  前半:
    - first half | babak pertama | ပထမပိုင်း
    - 試合[しあい] の 前半[ぜんはん] が 終[お]わって、休憩[きゅうけい] に 入[はい]った。: The first half ended and the break began.
  引退:
    - retirement from a career | pensiun | အနားယူခြင်း (အပြီး)
    - その 選手[せんしゅ] は けが が 治[なお]らず、引退[いんたい]した。: That player's injury did not heal, and he retired.
  抜く:
    - to pull out; to get past | mencabut; melewati | နုတ်သည်; ကျော်ဖြတ်သည်
    - 歯医者[はいしゃ] で 悪[わる]い 歯[は] を 抜[ぬ]いて もらった。: I had a bad tooth pulled out at the dentist's.
  さすが:
    - just as one would expect | memang hebat | နာမည်နဲ့ လိုက်အောင်ပဲ
    - さすが コーチ、教[おし]え方[かた] が 上手[じょうず] だ。: Just as you'd expect of a coach, she teaches well.
  勝負:
    - contest; showdown | adu; menang kalah | အနိုင်အရှုံး ပြိုင်ခြင်း
    - どちら が 速[はや]い か、駅[えき] まで 勝負[しょうぶ]しよう。: Let's have a contest to the station to see who's faster.
  後半:
    - second half | babak kedua | ဒုတိယပိုင်း
    - 最初[さいしょ] は 元気[げんき] だった が、後半[こうはん] は 疲[つか]れて 走[はし]れなかった。: I was fresh at first, but too tired to run in the second half.
  瞬間:
    - the very moment | detik itu; momen | အခိုက်အတန့်
    - 勝[か]った 瞬間[しゅんかん]、涙[なみだ] が 出[で]た。: The moment we won, the tears came.
  狙う:
    - to take aim at | membidik; mengincar | ချိန်ရွယ်သည်
    - ゴール の 隅[すみ] を 狙[ねら]って 蹴[け]った。: I aimed at the corner of the goal and kicked.
  どきどき:
    - heart pounding | deg-degan | ရင်တဒိတ်ဒိတ်
    - 自分[じぶん] の 番[ばん] が 近[ちか]く なって、どきどき した。: My heart pounded as my turn drew near.
  勝利:
    - victory | kemenangan | အောင်ပွဲ
    - みんな で 初[はじ]めて の 勝利[しょうり] を 喜[よろこ]んだ。: We all rejoiced at our first victory.
  開始:
    - start; commencement | dimulainya | စတင်ခြင်း
    - 試合[しあい] 開始[かいし] まで、あと 五分[ごふん] です。: It is five minutes to the start of the match.
  賞:
    - prize | penghargaan | ဆု
    - スピーチ の 大会[たいかい] で 賞[しょう] を もらった。: I won a prize in a speech contest.
  奪う:
    - to snatch away | merebut | လုယူသည်
    - 相手[あいて] から ボール を 奪[うば]って 走[はし]った。: I snatched the ball from an opponent and ran.
  あっという間:
    - no time at all | sekejap mata | မျက်စိတစ်မှိတ်အတွင်း
    - 楽[たの]しい 時間[じかん] は あっという間[ま] に 過[す]ぎる。: Happy times pass in no time at all.
kanji:
  寺:
    - temple | kuil | ဘုရားကျောင်း
    - Monks rake every <inch> of <soil> around the <temple>.
  史:
    - history | sejarah | သမိုင်း
    - Take what comes from each <mouth>, trim it with <shears>, and you have <history>.
  僅:
    - only a little | sedikit saja | အနည်းငယ်မျှ
    - A hungry <person> has some <grass> and one <leafy stalk> to put in their <mouth>. It is <only a little>.
  戦:
    - battle | perang | စစ်ပွဲ
    - Hand a <simple> farmer a <halberd> and he is sent to <battle>.
  争:
    - contend | berebut | အပြိုင်လု
    - A <crouching figure> and someone's <fingers> tug at the same <barb> as they <contend>.
  公:
    - public | umum | အများပြည်သူ
    - Cut the cake into <eight>, a <triangle> each, and offer it to the <public>.
  備:
    - prepare | bersiap | ပြင်ဆင်
    - A <person> stores <grass> under a <cliff> for winter <use>, to <prepare>.
  敗:
    - defeat | kekalahan | ရှုံး
    - One blow of the <cane> cracks your prize <shell>. It is a <defeat>.
  競:
    - compete | berlomba | ပြိုင်
    - My <elder brother> and yours <stand> side by side at the line to <compete>.
  技:
    - skill | keterampilan | ကျွမ်းကျင်မှု
    - To <support> your whole body on one <hand> takes <skill>.
  追:
    - chase | mengejar | လိုက်
    - Over the <mounds> and down the <road>, cutting a <slash> through the dust, they give <chase>.
  才:
    - talent | bakat | ပါရမီ
    - A dancer stands on one toe, arms wide and one leg kicked out. She has <talent>.
  負:
    - lose; bear | kalah; memikul | ရှုံး; ထမ်း
    - A <crouching figure> hands over his last <shell>. That is what it is to <lose>.
grammar:
  koso:
    means: this one for sure; precisely | -lah; justru | ကမှ; တော့ သေချာပေါက်
    formation: noun + こそ
    explain: こそ puts a spotlight on a word, meaning "this and no other". It replaces は or が. With time words it shows resolve after earlier failures.
    mistake:
      wrong: 今年[ことし] は こそ 優勝[ゆうしょう]したい。
      right: 今年[ことし] こそ 優勝[ゆうしょう]したい。
      why: こそ follows the noun directly.
    neighbour:
      〜だけ: だけ limits. こそ emphasises.
    examples:
      - 去年[きょねん] は 敗[やぶ]れた が、今年[ことし] <こそ> 勝[か]つ ぞ。: We lost last year, but this year we will win for sure.
      - これ <こそ>、私[わたし] が 見[み]たかった 試合[しあい] だ。: This is precisely the match that I wanted to see.
      - 苦[くる]しい 時[とき] <こそ>、声[こえ] を 出[だ]そう。: It is precisely when things are hard that we should speak up.
    exercises:
      - choose:
          今度[こんど] <こそ> ゴール を 決[き]めたい。: This time for sure I want to score.
        wrong:
          しか: しか needs a negative.
          ずつ: ずつ follows an amount.
      - choose:
          「ありがとう。」「こちら <こそ>、ありがとう。」: '"Thank you." "No, thank YOU."'
        wrong:
          だけ: だけ means "only".
          ほど: ほど shows degree.
      - order:
          <君[きみ] こそ / この / チーム の / 代表[だいひょう] だ>。: You are the very one to represent this team.
      - spot:
          <明日[あした]> こそ 早[はや]く 起[お]きよう。: Tomorrow for sure I'll get up early.
        error: 明日[あした] は
        why: こそ takes the place of は.
  ni-kimatte-iru:
    means: is bound to; obviously | sudah pasti; jelas | မှာ ကျိန်းသေတယ်
    formation: plain form (noun or な-adjective without だ) + に 決[き]まって いる
    explain: This states your opinion as something too obvious to argue about. It is conversational and can sound impatient. In speech it shrinks to 決[き]まってる.
    mistake:
      wrong: あの チーム が 勝[か]つ に 決[き]めて いる。
      right: あの チーム が 勝[か]つ に 決[き]まって いる。
      why: The pattern uses 決[き]まる, not 決[き]める.
    neighbour:
      〜に 違[ちが]いない: に 違[ちが]いない is a firm guess. に 決[き]まって いる says that no guessing is needed.
    examples:
      - 練習[れんしゅう]しなければ、負[ま]ける <に 決[き]まって いる>。: If you don't practise, you are bound to lose.
      - 今[いま] の は 反則[はんそく] <に 決[き]まって いる> よ。: That was obviously a foul.
      - 決勝[けっしょう] で 敗[やぶ]れたら、悔[くや]しい <に 決[き]まって います>。: Of course it hurts to be defeated in the final.
    exercises:
      - choose:
          若[わか]い チーム の ほう が 有利[ゆうり] に <決[き]まって> いる。: The younger team obviously has the advantage.
        wrong:
          決[き]めて: 決[き]める is a person's decision.
          沿[そ]って: に 沿[そ]って means "along".
      - choose:
          一人[ひとり] で 守[まも]る なんて、<無理[むり]> に 決[き]まって いる。: Defending alone is obviously impossible.
        wrong:
          無理[むり] だ: だ is dropped here.
          無理[むり] な: な is only used before a noun.
      - type:
          そんな に 走[はし]ったら、<疲[つか]れる> に 決[き]まって いる。: If you run that much, you are bound to get tired.
        from: 疲[つか]れます
        why: Use the plain form before に.
      - order:
          <コーチ が / 怒[おこ]る / に / 決[き]まって / いる>。: The coach is bound to be angry.
  toosu-through:
    means: do all the way through | terus sampai akhir | အဆုံးထိ တောက်လျှောက်လုပ်
    forms: 通[とお]す 通[とお]した 通[とお]して 通[とお]したい
    formation: verb stem + 通[とお]す
    explain: 通[とお]す after a stem means keeping up an action from start to finish without giving in. It stresses the unbroken effort along the way.
    mistake:
      wrong: 最後[さいご] まで 走[はし]る 通[とお]した。
      right: 最後[さいご] まで 走[はし]り 通[とお]した。
      why: 通[とお]す joins the stem.
    neighbour:
      〜続[つづ]ける: 続[つづ]ける is just going on. 通[とお]す goes on to the very end.
    examples:
      - 足[あし] が 痛[いた]かった が、ゴール まで 走[はし]り <通[とお]した>。: My leg hurt, but I ran all the way to the finish.
      - 前半[ぜんはん] の 得点[とくてん] を 最後[さいご] まで 守[まも]り <通[とお]した>。: We defended our first-half score right to the end.
      - 自分[じぶん] で 決[き]めた こと は やり <通[とお]したい>。: I want to see through what I have decided on.
    exercises:
      - choose:
          長[なが]い 小説[しょうせつ] を 三日[みっか] で <読[よ]み> 通[とお]した。: I read a long novel right through in three days.
        wrong:
          読[よ]む: The dictionary form cannot join another verb.
          読[よ]んだ: The tense goes on 通[とお]す.
      - choose:
          雨[あめ] の 中[なか]、山[やま] の 上[うえ] まで 歩[ある]き <通[とお]した>。: I walked all the way to the top of the mountain in the rain.
        wrong:
          始[はじ]めた: 始[はじ]める means "start to".
          直[なお]した: 直[なお]す means "do again".
      - type:
          彼[かれ] は 最後[さいご] まで けが を <隠[かく]し> 通[とお]した。: He hid his injury right to the end.
        from: 隠[かく]す
        why: The stem of 隠[かく]す is 隠[かく]し.
      - spot:
          同[おな]じ 作戦[さくせん] で <戦[たたか]い> 通[とお]した。: We fought all the way through with the same tactics.
        error: 戦[たたか]う
        why: Use the stem before 通[とお]す.
  au-each-other:
    means: do to each other | saling | အချင်းချင်း
    formation: verb stem + 合[あ]う
    explain: 合[あ]う after a stem means that two or more people do the same thing to one another. The partner is marked with と. The new verb conjugates like 合[あ]う.
    mistake:
      wrong: 仲間[なかま] と 助[たす]けて 合[あ]う。
      right: 仲間[なかま] と 助[たす]け 合[あ]う。
      why: 合[あ]う joins the stem, not the て form.
    neighbour:
      一緒[いっしょ] に: 一緒[いっしょ] に is side by side. 合[あ]う goes both ways between people.
    examples:
      - 選手[せんしゅ]たち は 声[こえ] を かけ <合[あ]って> 守[まも]った。: The players called to each other as they defended.
      - 苦[くる]しい 時[とき] は、仲間[なかま] と 励[はげ]まし <合[あ]う>。: In hard times, my teammates and I encourage each other.
      - 二人[ふたり] は ボール を 奪[うば]い <合[あ]った>。: The two fought each other for the ball.
    exercises:
      - choose:
          みんな で 勝利[しょうり] を <喜[よろこ]び> 合[あ]った。: We all shared the joy of victory with each other.
        wrong:
          喜[よろこ]ぶ: 合[あ]う needs the stem.
          喜[よろこ]んだ: The tense goes on 合[あ]う.
      - choose:
          分[わ]からない ところ は 友達[ともだち] と 教[おし]え <合[あ]う>。: My friends and I teach each other the parts we don't understand.
        wrong:
          通[とお]す: 通[とお]す means "to the end".
          すぎる: すぎる means "too much".
      - type:
          困[こま]った 時[とき] は <助[たす]け> 合[あ]いましょう。: Let's help each other in times of trouble.
        from: 助[たす]ける
        why: Drop る to make the stem.
      - spot:
          二人[ふたり] は 深[ふか]く <信[しん]じ> 合[あ]って いる。: The two trust each other deeply.
        error: 信[しん]じる
        why: Use the stem before 合[あ]う.
  kara-koso:
    means: precisely because | justru karena | လို့သာ; ကြောင့်သာ
    formation: plain form + から こそ
    explain: から こそ insists that this is the true reason, often one that others would not expect. The sentence often ends in の だ. It is rarely used to blame something for a bad result.
    mistake:
      wrong: 好[す]き から こそ、続[つづ]けられる。
      right: 好[す]き だ から こそ、続[つづ]けられる。
      why: A noun or な-adjective keeps だ before から.
    neighbour:
      〜から には: から には leads to a duty. から こそ spotlights a reason.
    examples:
      - 応援[おうえん] が あった <から こそ>、逆転[ぎゃくてん]できた の だ。: It was precisely because of the cheering that we turned the tables.
      - 期待[きたい]して いる <から こそ>、厳[きび]しく 言[い]う んです。: It is precisely because I have hopes for you that I am strict.
      - 難[むずか]しい <から こそ>、挑戦[ちょうせん]したい。: I want to take it on precisely because it is hard.
    exercises:
      - choose:
          負[ま]けた から <こそ>、学[まな]べた こと が ある。: There are things we learnt precisely because we lost.
        wrong:
          しか: しか needs a negative.
          まで: まで means "until".
      - choose:
          <親友[しんゆう] だ> から こそ、本当[ほんとう] の こと を 言[い]う。: I tell you the truth precisely because you are my best friend.
        wrong:
          親友[しんゆう] な: な goes with ので, not から.
          親友[しんゆう] の: A noun takes だ before から.
      - order:
          <努力[どりょく]した / から / こそ / 勝[か]てた> の だ。: We won precisely because we made the effort.
      - spot:
          相手[あいて] が <強[つよ]い> から こそ、おもしろい。: It is fun precisely because the opponents are strong.
        error: 強[つよ]い だ
        why: An い-adjective takes no だ.
  mono-ka:
    means: as if I would; no way | mana mungkin; tidak akan | ဘယ်တော့မှ မ…ဘူး
    formation: dictionary form or adjective (な-adjective + な) + もん か or もの か
    explain: It looks like a question but is a fierce denial or refusal, said with a falling tone. The verb is positive although the meaning is negative. もん か is casual, and もの です か is a politer form.
    mistake:
      wrong: あんな 店[みせ]、もう 行[い]きます もん か。
      right: あんな 店[みせ]、もう 行[い]く もん か。
      why: もん か follows the plain form.
    neighbour:
      〜わけ が ない: わけ が ない reasons that something is impossible. もん か is an outburst.
    examples:
      - こんな ところ で あきらめる <もん か>。: No way am I giving up here.
      - あんな 審判[しんぱん] が 公平[こうへい] な <もん か>。: That referee, fair? No way.
      - 弟[おとうと] に 追[お]い越[こ]される <もの か> と、必死[ひっし] に 走[はし]った。: I ran desperately, determined not to be overtaken by my brother.
    exercises:
      - choose:
          絶対[ぜったい] に <負[ま]ける> もん か。: No way am I going to lose.
        wrong:
          負[ま]けない: もん か already makes it negative.
          負[ま]けて: もん か cannot follow the て form.
      - choose:
          あんな 人[ひと] に 謝[あやま]る <もん か>。: No way am I apologising to someone like that.
        wrong:
          べき だ: べき だ says that you should.
          に 限[かぎ]る: に 限[かぎ]る says that it is best.
      - type:
          これ くらい で <泣[な]く> もん か。: As if I would cry over this.
        from: 泣[な]きます
        why: Use the positive dictionary form.
      - spot:
          暇[ひま] <な> もん か。朝[あさ] から 練習[れんしゅう] だ。: Free? No way. I've got practice from the morning.
        error: だ
        why: A な-adjective takes な before もん.
passages:
  the-final:
    title: From the factory newsletter | Dari buletin pabrik | စက်ရုံ သတင်းလွှာမှ
    lines:
      - ¶ 日曜日[にちようび]、市[し] の サッカー 大会[たいかい] の 決勝[けっしょう] が 行[おこな]われ、工場[こうじょう] の チーム が 初[はじ]めて 優勝[ゆうしょう]した。: On Sunday the final of the city football tournament was held, and the factory team won the title for the first time.
      - 対戦[たいせん]した の は、三年[さんねん] 連続[れんぞく] で 優勝[ゆうしょう]して いる 銀行[ぎんこう] の チーム だ。: Their opponents were the bank team, champions three years in a row.
      - ¶ 試合[しあい] 開始[かいし] から 五分[ごふん] で 得点[とくてん]され、観客[かんきゃく] の 多[おお]く は 「銀行[ぎんこう] が 勝[か]つ に 決[き]まって いる」 と 思[おも]った。: They conceded five minutes from the start, and most spectators thought that the bank was bound to win.
      - しかし、監督[かんとく] の 石川[いしかわ] さん は、前半[ぜんはん] は 攻[せ]めず に 守[まも]り、相手[あいて] が 疲[つか]れる の を 待[ま]つ 作戦[さくせん] を 変[か]えなかった。: But the manager, Mr Ishikawa, kept to his tactics of defending through the first half and waiting for the opponents to tire.
      - ¶ 後半[こうはん]、相手[あいて] の 足[あし] が 止[と]まる と、ミン 選手[せんしゅ] が ボール を 奪[うば]い、続[つづ]けて 二[ふた]つ の ゴール を 決[き]めて 逆転[ぎゃくてん]した。: In the second half, when the opponents' legs gave out, Min won the ball and scored twice running to turn the tables.
      - その 後[あと] は 全員[ぜんいん] で 声[こえ] を かけ 合[あ]い、終了[しゅうりょう] まで 守[まも]り 通[とお]した。: After that they all called to each other and defended right to the end.
      - ¶ 賞[しょう] を もらった ミン 選手[せんしゅ] は、こう 話[はな]した。: Min, who received a prize, said this.
      - 「守備[しゅび] の みんな が 走[はし]って くれた から こそ、僕[ぼく] は 力[ちから] を 残[のこ]せました。拍手[はくしゅ] は みんな に お願[ねが]いします。」: '"It was precisely because the defenders did the running that I could save my strength. Please give the applause to them."'
    questions:
      - ask: 石川[いしかわ] さん の 作戦[さくせん] は どれ です か。
        right: 初[はじ]め は 守[まも]って、相手[あいて] が 疲[つか]れて から 攻[せ]める
        wrong:
          - 初[はじ]め に 得点[とくてん]して、最後[さいご] まで 守[まも]る
          - 点[てん] を 取[と]られたら、すぐ 全員[ぜんいん] で 攻[せ]める
          - 最後[さいご] まで 攻[せ]めず に、引[ひ]き分[わ]け を 狙[ねら]う
        evidence: 4
      - ask: ミン さん は、なぜ 活躍[かつやく]できた と 考[かんが]えて います か。
        right: 仲間[なかま] の おかげ で 疲[つか]れて いなかった から
        wrong:
          - 観客[かんきゃく] が 大[おお]きな 拍手[はくしゅ] を くれた から
          - 前半[ぜんはん] から 誰[だれ] より も 走[はし]った から
          - 監督[かんとく] が 途中[とちゅう] で 作戦[さくせん] を 変[か]えた から
        evidence: 8
dialogues:
  missed-goal:
    title: Did you see my goal? | Lihat golku, tidak? | ကျွန်တော့်ဂိုး မြင်လိုက်လား
    scene: park
    lines:
      - (ani) ミン さん、優勝[ゆうしょう] おめでとう！ さすが だ ね。: Congratulations on the title, Min! Just what I'd expect of you.
      - (min) ありがとう。去年[きょねん] は 僅差[きんさ] で 敗[やぶ]れた から、今年[ことし] こそ 負[ま]ける もん か と 思[おも]って いた んだ。逆転[ぎゃくてん] の ゴール、見[み]た？: Thanks. We lost narrowly last year, so I was thinking, no way are we losing this year. Did you see the winning goal?
      - (ani) それ が、どきどき しすぎて、蹴[け]る 瞬間[しゅんかん] に 目[め] を 閉[と]じちゃった の。: Well, my heart was pounding so hard that I shut my eyes the moment you kicked.
      - (min) えっ。でも、動画[どうが] は 撮[と]って くれた よね。: What? But you took a video, didn't you?
      - (ani) 撮[と]った けど、応援[おうえん] に 夢中[むちゅう] で、空[そら] しか 写[うつ]って いない の。右[みぎ] の 隅[すみ] を 狙[ねら]った ん でしょう？: I did, but I was so absorbed in cheering that it shows nothing but sky. You aimed for the right corner, didn't you?
      - (min) 実[じつ]は、味方[みかた] に 渡[わた]す つもり だった んだ。失敗[しっぱい]した ボール が 転[ころ]がって、入[はい]った だけ。: Actually, I meant to pass to a teammate. I miskicked, and it just rolled in.
      - (ani) じゃ、動画[どうが] が なくて よかった ね。: Then it's lucky there's no video.
      - (min) うん。母[はは] には、思[おも]い切[き]り 蹴[け]った と 話[はな]す よ。: Yes. I'll tell my mother I kicked it with all my might.
    questions:
      - ask: アニ さん が ゴール を 見[み]なかった の は なぜ です か。
        right: 緊張[きんちょう]して、目[め] を 閉[と]じた から
        wrong:
          - 動画[どうが] の 画面[がめん] を 見[み]て いた から
          - 天気[てんき] が 心配[しんぱい] で、空[そら] を 見[み]て いた から
          - 会場[かいじょう] に 着[つ]く の が 遅[おく]れた から
        evidence: 3
      - ask: 逆転[ぎゃくてん] の ゴール は、本当[ほんとう] は どんな ゴール でした か。
        right: 味方[みかた] に 渡[わた]そう と した ボール が 入[はい]った
        wrong:
          - 右[みぎ] の 隅[すみ] を 狙[ねら]った ボール が 入[はい]った
          - 思[おも]い切[き]り 蹴[け]った ボール が 入[はい]った
          - 敵[てき] が 蹴[け]った ボール が 転[ころ]がって 入[はい]った
        evidence: 6
checked: 四時[よじ] 通[とお]した 上[うえ] 後[あと]
